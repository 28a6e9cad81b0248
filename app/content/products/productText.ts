/** A typical color in the picture, a word or two for the legend pill, and its meaning in full. */
export type KeyEntry = [color: string, label: string, meaning: string];

interface ProductText {
  /** One line for the picker. */
  goodFor: string;
  /** How to read the picture, and where it misleads. */
  about: string;
  /** For products that no color scale explains. The legend pill shows the first few. */
  key?: KeyEntry[];
  /** Other words that people search by. */
  aliases?: string;
}

export type ProductTexts = Record<string, ProductText>;
