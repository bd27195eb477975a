import type { HtmlContent } from '../../../adapters/extraction/contentExtractor.ts';
import { INTERSTITIAL_TITLES } from './interstitialTitles.ts';
import { findSite } from './sites.ts';

/** Matches "consent.youtube.com" and "login.news.example". */
const INTERSTITIAL_HOSTNAME = /^(accounts?|auth|consent|guce|login|myprivacy|signin|sso)\./;
/** Matches "/cookiewall/" and "/consent.php". */
const INTERSTITIAL_PATH = /\/(authwall|captcha|checkpoint|consent|cookie-?wall|sorry)([/.]|$)/i;
/** Matches "/accounts/login/", and also the article "/guides/login". */
const LOGIN_PATH = /\/(log[-_]?in|sign[-_]?in)([/.]|$)/i;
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

function isInterstitialUrl({ hostname, pathname }: URL): boolean {
  return INTERSTITIAL_HOSTNAME.test(hostname) || INTERSTITIAL_PATH.test(pathname);
}

function isInterstitialTitle(title: string): boolean {
  const titleParts = title.toLowerCase().replace(/[.…]/g, '').split(TITLE_SEPARATOR);
  return titleParts.some((part) => INTERSTITIAL_TITLES.has(part.trim()));
}

/** Whether the server returned a login, consent or bot-check page, which can have status 200, instead of the content. */
export function isInterstitial({ savedUrl, finalUrl, content }: VisitedPage): boolean {
  const textLength = content.articleText?.length ?? 0;
  const isShort = textLength <= MAX_INTERSTITIAL_TEXT_LENGTH;
  const isRedirected = isInterstitialUrl(finalUrl) && !isInterstitialUrl(savedUrl);
  const isLoginRedirect = LOGIN_PATH.test(finalUrl.pathname) && !LOGIN_PATH.test(savedUrl.pathname);
  const isNotice = isShort && (isLoginRedirect || isInterstitialTitle(content.documentTitle));
  const isLoginForm = content.hasPasswordField && !content.imageUrl && textLength <= MAX_LOGIN_FORM_TEXT_LENGTH;
  const isAppShell = content.title === findSite(finalUrl)?.name;
  return isRedirected || isNotice || isLoginForm || isAppShell;
}
