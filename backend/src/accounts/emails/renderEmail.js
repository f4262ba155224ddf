import Mustache from 'mustache';

// Tables and inline styles, because mail clients drop style sheets and most layout properties.
const HTML_TEMPLATE = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>{{subject}}</title></head>
<body style="margin:0;padding:24px 12px;background:#F5F7F8">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:-apple-system,'Segoe UI',Roboto,Arial,sans-serif;font-size:16px;line-height:24px;color:#1E293B">
  <tr><td style="padding:20px 24px;border-radius:12px 12px 0 0;background:#00796B;color:#FFFFFF;font-size:24px;font-weight:bold">Etudio</td></tr>
  <tr><td style="padding:24px;border-radius:0 0 12px 12px;background:#FFFFFF">
    <h1 style="margin:0 0 12px;font-size:24px;line-height:30px">{{subject}}</h1>
    <p style="margin:0 0 24px">{{intro}}</p>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
      <td align="center" style="border-radius:25px;background:#00796B"><a href="{{actionUrl}}" style="display:block;padding:13px;color:#FFFFFF;font-weight:bold;text-decoration:none">{{actionLabel}}</a></td>
    </tr></table>
    {{#code}}
    <p style="margin:24px 0 12px;color:#5B6878">{{codeHint}}</p>
    <p style="margin:0;padding:18px 8px;border-radius:12px;background:#E0F2F1;color:#00574B;font-size:28px;font-weight:bold;letter-spacing:3px;text-align:center">{{code}}</p>
    {{/code}}
  </td></tr>
  <tr><td style="padding:16px 24px;color:#5B6878;font-size:14px;line-height:20px;text-align:center">{{footer}}</td></tr>
</table>
</body>
</html>`;

/** Returns an email for the mailer, as HTML and as text. `code` and `codeHint` are optional. */
export function renderEmail({ to, ...content }) {
  const { subject, intro, actionLabel, actionUrl, code, codeHint, footer } = content;
  const paragraphs = [subject, intro, `${actionLabel}:\n${actionUrl}`, code && `${codeHint}\n${code}`, footer];
  return { to, subject, text: paragraphs.filter(Boolean).join('\n\n'), html: Mustache.render(HTML_TEMPLATE, content) };
}
