import nodemailer from 'nodemailer';

// The app waits 15 seconds for an answer, so a silent mail server has to fail before that.
const TIMEOUT_MS = 6000;

export const createMailer = ({ SMTP_URL, MAIL_FROM }) =>
  nodemailer.createTransport(
    {
      url: SMTP_URL,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );

/** Whether the mail server says that the mailbox or its domain does not exist (status 5.1.1 to 5.1.3). */
export const isUnknownRecipient = ({ command, response }) =>
  command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[123]\b/.test(response);
