import {CODE_MINUTES} from '@skyperch/domain/accounts/signIn';
import {ApiError} from '@skyperch/domain/errors';
import {SECOND} from '@skyperch/domain/time';
import type {Logger} from '@skyperch/server/capability';
import type {Settings} from '@skyperch/server/settings';
import {createTransport} from 'nodemailer';

const SMTP_TIMEOUT = 8 * SECOND;

export type MailCode = (email: string, code: string) => Promise<void>;

function composeText(code: string): string {
  return `Enter this code to sign in to Skyperch:\n\n${code}\n\nIt works once, within ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.\n`;
}

export function createCodeMailer({SMTP_URL, MAIL_FROM}: Settings, log: Logger): MailCode {
  const transport = createTransport({url: SMTP_URL, connectionTimeout: SMTP_TIMEOUT, greetingTimeout: SMTP_TIMEOUT, socketTimeout: SMTP_TIMEOUT});

  return async (email, code) => {
    try {
      await transport.sendMail({from: MAIL_FROM, to: email, subject: `${code} is your Skyperch code`, text: composeText(code)});
    } catch (error) {
      // A mail server's refusal quotes the address, so its words stay out of the log.
      const failure = error as {code?: string; responseCode?: number};
      log.error({reason: failure.code, smtpStatus: failure.responseCode}, 'could not send a sign-in mail');
      if (failure.code === 'EENVELOPE' && failure.responseCode === 550) throw new ApiError('invalid_request', 'Mail to this address was refused. Check its spelling.');
      throw new ApiError('source_unavailable', 'We could not send the email, because our mail server is unavailable. Try again shortly.');
    }
  };
}
