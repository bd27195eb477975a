import type { HtmlContent } from '../../../adapters/extraction/contentExtractor.ts';
import { INTERSTITIAL_TITLES } from './interstitialTitles.ts';
import { findSite } from './sites.ts';

/** Matches "consent.youtube.com" and "login.news.example". */
const INTERSTITIAL_HOSTNAME = /^(accounts?|auth|consent|guce|login|myprivacy|signin|sso)\./;
/** Matches "/accounts/login/" and "/login.php". */
const INTERSTITIAL_PATH = /\/(authwall|captcha|checkpoint|consent|cookie-?wall|log[-_]?in|sign[-_]?in|sorry)([/.]|$)/i;
/** Matches " • " in "Login • Instagram". */
const TITLE_SEPARATOR = /\s[|\-–—·•/]\s/;
/** A page with more text is an article, even if its title is "Access denied" or its path "/guides/login". */
const MAX_INTERSTITIAL_TEXT_LENGTH = 2000;
/** Some sites have a sign-in form on every page. */
const MAX_LOGIN_FORM_TEXT_LENGTH = 300;

interface VisitedPage {
  savedUrl: URL;
  finalUrl: URL;
  content: HtmlContent;
}

function isInterstitialTitle(title: string): boolean {
  const titleParts = title.toLowerCase().replace(/[.…]/g, '').split(TITLE_SEPARATOR);
  return titleParts.some((part) => INTERSTITIAL_TITLES.has(part.trim()));
}

/** Whether the server returned a login, consent or bot-check page, which can have status 200, instead of the content. */
export function isInterstitial({ savedUrl, finalUrl, content }: VisitedPage): boolean {
  const textLength = content.articleText?.length ?? 0;
  const isShort = textLength <= MAX_INTERSTITIAL_TEXT_LENGTH;
  const hasKnownHost = INTERSTITIAL_HOSTNAME.test(finalUrl.hostname) && !INTERSTITIAL_HOSTNAME.test(savedUrl.hostname);
  const hasKnownPath = INTERSTITIAL_PATH.test(finalUrl.pathname) && !INTERSTITIAL_PATH.test(savedUrl.pathname);
  const isNotice = isShort && (hasKnownPath || isInterstitialTitle(content.documentTitle));
  const isLoginForm = content.hasPasswordField && !content.imageUrl && textLength <= MAX_LOGIN_FORM_TEXT_LENGTH;
  const isAppShell = content.title === findSite(finalUrl)?.name;
  return hasKnownHost || isNotice || isLoginForm || isAppShell;
}
