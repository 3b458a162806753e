import type { Mail } from '../../server/mail/Mailer';

type ReceivedMail = Pick<Mail, 'to' | 'text'>;

/** A `Mailer` that keeps its mail, from which tests read sign-in codes. */
export function createMailbox() {
    const mails: ReceivedMail[] = [];
    return {
        mails,
        sendMail: async (mail: ReceivedMail) => void mails.push(mail),
        readSignInCode: (email: string): string => {
            const lastMail = mails.filter((mail) => mail.to === email).at(-1);
            const code = lastMail?.text.match(/code is (\d+)/)?.[1];
            if (!code) {
                throw new Error(`No sign-in code was sent to ${email}`);
            }
            return code;
        }
    };
}

export type Mailbox = ReturnType<typeof createMailbox>;
