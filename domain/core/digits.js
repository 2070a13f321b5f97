// The zero of each script whose digits a phone may be set to: Arabic, Persian, N'Ko, those of India, Thai, Lao,
// Tibetan, Burmese, Khmer and Ol Chiki. Its other nine digits follow it.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0, 0x1c50,
];

/** The text with the digits of other scripts as 0 to 9. */
export const withPlainDigits = (text) =>
  text.replace(/[\u0660-\u1c59]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero ? String(code - zero) : character;
  });
