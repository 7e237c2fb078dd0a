import { createTransport } from 'nodemailer';

import { CODE_MINUTES, type CodeRequest } from '../src/domain/sync-contract';
import { ApiError } from './api-error';
import { logFault } from './log';
import { isLoopback } from './loopback';

export type SendCode = (request: CodeRequest, code: string) => Promise<void>;

const WORDING = {
	en: {
		subject: 'Your Salary Budget Planner code',
		before: 'Enter this code in Salary Budget Planner:',
		after: `It works once, within ${CODE_MINUTES} minutes. Do not share it.\nIf you did not ask for it, you can ignore this email.`,
	},
	ar: {
		subject: 'رمز الدخول إلى مخطط ميزانية الراتب',
		before: 'أدخل هذا الرمز في تطبيق مخطط ميزانية الراتب:',
		after: `يُستخدم الرمز مرة واحدة خلال ${CODE_MINUTES} دقائق. لا تشاركه مع أحد.\nإن لم تطلبه فتجاهل هذه الرسالة.`,
	},
};

/** Under the app's own 10 s, so that a stalled mail server is reported as that. */
const TIMEOUT = 8000;

export function sendCodeBySmtp(smtpUrl: string, from: string): SendCode {
	const url = new URL(smtpUrl);
	const defaults = {
		requireTLS: !isLoopback(url.hostname),
		connectionTimeout: TIMEOUT,
		greetingTimeout: TIMEOUT,
		socketTimeout: TIMEOUT,
	};
	for (const [name, value] of Object.entries(defaults)) {
		if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
	}
	const transport = createTransport(url.href);

	return async ({ email, language = 'en' }, code) => {
		const { subject, before, after } = WORDING[language];
		const text = [before, code, after].join('\n\n');
		try {
			await transport.sendMail({ from, to: { name: '', address: email }, subject, text });
		} catch (error) {
			logFault('Sending a code', error);
			throw new ApiError('mail_failed');
		}
	};
}

export const printCode: SendCode = async ({ email }, code) =>
	console.log(`Sign-in code for ${email}: ${code}`);
