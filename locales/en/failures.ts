export const failureText = {
  unreachable: 'This needs a connection, and the server cannot be reached. Try again when you have signal.',
  unanswered: 'This needs a connection, and no answer came, so it may have gone through. Try again: it will not be done twice.',
  passwordMayBeChanged: 'Your earlier try may have gone through: enter the new password that you typed then as the current one.',
  linkMayBeUsed: 'Your earlier try may have gone through: sign in with the password that you typed then.',
  storage: 'This phone could not store your changes. Free up some space and try again; what you typed is still here.',
  notesTooLong: (name: string, limit: number): string =>
    `Together with ${name}’s own, these notes pass ${limit.toLocaleString('en')} characters. Shorten ${name}’s notes, then try again.`,
  tooLarge: 'This is too large for the server to take.',
  unexpected: 'Something went wrong. Please try again.',
};
