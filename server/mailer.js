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
