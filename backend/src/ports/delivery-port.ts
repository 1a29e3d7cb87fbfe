// How SMS and e-mail leave the server.

export interface OutgoingMessage {
  /** An E.164 phone number or an e-mail address. */
  to: string;
  /** For e-mail only. */
  subject: string;
  /** Plain text. */
  body: string;
}

export interface DeliveryPort {
  sendsSms: boolean;
  /** Rejects when the message was not accepted. */
  send(message: OutgoingMessage): Promise<void>;
}
