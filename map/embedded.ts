/** Reads a file that the build embedded in the page as unparsed text. */
export function readEmbedded(name: string): string {
  const element = document.getElementById(name);
  if (!element) throw new Error(`The map page was built without ${name}.`);
  return element.textContent;
}
