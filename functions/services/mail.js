import nodemailer from 'nodemailer';

// Shorter than a callable's minute, so a silent mail server is reported as a mail failure.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export const smtpMailer =
  ({ url, from }) =>
  ({ to, subject, text }) =>
    nodemailer
      .createTransport({ url, requireTLS: true, ...TIMEOUTS })
      .sendMail({ from, to: { address: to }, subject, text });
