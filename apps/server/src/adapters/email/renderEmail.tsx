import type { Locale } from '@save-search/contract';
import { lightPalette as palette } from '@save-search/design';
import { getTextDirection } from '@save-search/locales';
import { render } from 'preact-render-to-string';
import type { Email } from './emailSender.ts';

interface EmailContent {
  to: string;
  locale: Locale;
  subject: string;
  body: string;
  action: { label: string; url: string };
  code?: { label: string; value: string };
  footer: string;
}

// Mail clients remove stylesheets, so every style is inline.
const styles = {
  body: `margin:0;padding:32px 16px;background:${palette.background};color:${palette.text};font:16px/1.5 Arial,sans-serif`,
  card: `max-width:420px;margin:auto;padding:32px;border-radius:20px;background:${palette.surface};text-align:center;overflow-wrap:break-word`,
  title: 'margin:0;font:600 26px/1.25 Georgia,serif',
  button: `display:inline-block;margin:8px 0 16px;padding:14px 40px;border-radius:26px;font-weight:600;text-decoration:none;background:${palette.tones.accent.color};color:${palette.onAccent}`,
  code: `margin:0;padding:12px;border-radius:16px;background:${palette.background};font-size:30px;font-weight:600;letter-spacing:8px`,
  caption: `color:${palette.textSecondary};font-size:13px`,
  footer: `margin-bottom:0;color:${palette.textSecondary};font-size:13px`,
};

/** Renders the plain-text and HTML parts of an email with one action. */
export function renderEmail({ to, locale, subject, body, action, code, footer }: EmailContent): Email {
  const html = render(
    <html lang={locale} dir={getTextDirection(locale)}>
      <body style={styles.body}>
        <div style={styles.card}>
          <h1 style={styles.title}>{subject}</h1>
          <p>{body}</p>
          <a href={action.url} style={styles.button}>
            {action.label}
          </a>
          {code && <p style={styles.caption}>{code.label}</p>}
          {code && <p style={styles.code}>{code.value}</p>}
          <p style={styles.footer}>{footer}</p>
        </div>
      </body>
    </html>,
  );
  const codeParagraphs = code ? [code.label, code.value] : [];
  return {
    to,
    subject,
    text: [body, action.url, ...codeParagraphs, footer].join('\n\n'),
    html: `<!doctype html>${html}`,
  };
}
