export function getFirstName(name) {
  return name.split(' ')[0];
}

/** Returns the first letters of the first and last words of `name`: "MT" for "Mia Tanaka". */
export function extractInitials(name) {
  const words = name.split(' ').filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(([firstCharacter]) => firstCharacter.toUpperCase()).join('');
}
