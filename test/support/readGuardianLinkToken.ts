/** The token in the newest guardian link that was e-mailed to `email`. */
export function readGuardianLinkToken(stack, email) {
  return stack.mail.listMessagesTo(email).map(({text}) => text.match(/\/guardian\/(\S+)/)?.[1]).findLast(Boolean);
}
