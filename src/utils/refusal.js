/** An error written for the player: `message` says what went wrong and `detail` why. */
export const refusal = (message, detail) =>
  Object.assign(new Error(message), { name: 'Refusal', detail });

export const isRefusal = (error) => error?.name === 'Refusal';
