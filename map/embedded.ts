/** A file that the build put in the page as inert text, which costs nothing until it is read. */
export function readEmbedded(name: string): string {
  const element = document.getElementById(name);
  if (!element) throw new Error(`The map page was built without ${name}.`);
  return element.textContent;
}
