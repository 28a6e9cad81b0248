import {nameSchema, shortenName} from '@skyperch/domain/sync/records';
import {expect, it} from 'vitest';

it.each(['x', '嵐', 'ع', 'कि', 'e\u0301', '𠮷', '🌪️', '🇵🇷', '👩🏽‍🔬', '👨‍👩‍👧‍👦'])('counts %s as one character', character => {
  expect(nameSchema.parse(character.repeat(40))).toBe(character.repeat(40));
  expect(nameSchema.safeParse(character.repeat(41)).error.issues[0].message).toBe('Use 40 characters or fewer');
  expect(shortenName(character.repeat(41))).toBe(character.repeat(40));
});

it('tidies a pasted name', () => {
  expect(nameSchema.parse('  Gulf\r\nCoast\n')).toBe('Gulf Coast');
});

it.each(['', '  ', '\u200b', 'a\u0000', 'half \ud83c', `a${'\u0301'.repeat(700)}`])('refuses a blank, broken or endless name (%#)', name => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});
