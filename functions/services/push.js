const DEAD_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

/** Sends one notice to each token, and resolves to the tokens that will never work again. */
export const messagingPusher =
  (messaging) =>
  async (tokens, { title, body, tag }) => {
    const { responses } = await messaging.sendEachForMulticast({
      tokens,
      notification: { title, body },
      android: { notification: { tag } },
    });
    return tokens.filter((_, index) => DEAD_TOKEN_CODES.includes(responses[index].error?.code));
  };
