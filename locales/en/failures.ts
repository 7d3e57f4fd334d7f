export const failureText = {
  unreachable: 'This needs a connection, and the server cannot be reached. Try again when you have signal.',
  storage: 'This phone could not store your changes. Free up some space and try again; what you typed is still here.',
  tooLarge: 'This is too large for the server to take.',
  unexpected: 'Something went wrong. Please try again.',
};
