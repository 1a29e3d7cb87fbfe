// English texts of sign-in and the profile.

export const account = {};
