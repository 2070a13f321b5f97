/** "VIP, colour, vip" gives ["VIP", "colour"]. */
export function parseTags(typed) {
  const tags = typed.split(/[,;\n]/).map((tag) => tag.trim());
  const compared = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, index) => tag && compared.indexOf(compared[index]) === index);
}
