// Live mode's delivery port: e-mail by SMTP, and SMS through the operator's own adapter if there is one.
import { createTransport } from 'nodemailer';
import type { Settings } from '../config/settings';
import { loadAdapter } from '../utils/adapter-module';
import { isEmail } from '../utils/contact';
import type { DeliveryPort } from './delivery-port';

const SMTP_TIMEOUT_MS = 10_000;

interface SmsAdapter {
  send(message: { to: string; body: string }): Promise<void>;
}

export async function createLiveDelivery(settings: Settings): Promise<DeliveryPort> {
  const mailer = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const sms = settings.SMS_ADAPTER
    ? await loadAdapter<SmsAdapter>('SMS_ADAPTER', settings.SMS_ADAPTER, ['send'])
    : null;
  return {
    sendsSms: sms !== null,
    async send({ to, subject, body }) {
      if (isEmail(to))
        await mailer.sendMail({ from: settings.MAIL_FROM, to: { name: '', address: to }, subject, text: body });
      else if (sms) await sms.send({ to, body });
      else throw new Error('SMS_ADAPTER is not set');
    },
  };
}
