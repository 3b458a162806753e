import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../protocol/account';

import type { Mail } from './Mailer';

const INSTRUCTION = `Enter this code in Fernday to sign in. It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const DISCLAIMER = 'If you did not ask for a code, you can ignore this email. Nobody can sign in without it.';

/** Tables and inline styles, because many mail clients support nothing else. `code` holds only digits. */
function renderHtml(code: string): string {
    return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Your Fernday sign-in code</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f5f6f8;color:#1a1a1a;font-family:Kanit,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellspacing="0" style="max-width:440px">
<tr><td style="padding:20px 28px;border-radius:16px 16px 0 0;background:#2d6a4f;color:#ffffff;font-size:20px">
<strong>Fernday</strong>
</td></tr>
<tr><td style="padding:28px;border-radius:0 0 16px 16px;background:#ffffff">
<h1 style="margin:0 0 8px;font-size:22px">Your sign-in code</h1>
<p style="margin:0 0 20px;color:#5f6672;font-size:15px;line-height:22px">${INSTRUCTION}</p>
<p style="margin:0;padding:16px 0;border-radius:14px;background:#e6f8ee;color:#14753c;text-align:center">
<strong style="font-size:30px;letter-spacing:5px">${code}</strong>
</p>
</td></tr>
<tr><td style="padding:16px 28px;color:#5f6672;font-size:13px;line-height:18px">${DISCLAIMER}</td></tr>
</table>
</body>
</html>`;
}

export function buildSignInMail(email: string, code: string): Mail {
    return {
        to: email,
        subject: `${code} is your Fernday sign-in code`,
        text: `Your sign-in code is ${code}\n\n${INSTRUCTION}\n\n${DISCLAIMER}\n`,
        html: renderHtml(code)
    };
}
