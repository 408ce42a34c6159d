import escapeHtml from 'escape-html';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import type {LinkError, SharedContent} from '@/domain/share/shareCode';
import {getInstructionText} from '@/i18n/advice/instructionText';
import {describePosition} from '@/i18n/describePosition';
import {describeSetup} from '@/i18n/describeSetup';
import {
  createDiagramShot,
  getSharedShotTitle,
} from '@/i18n/advice/describeSharedShot';
import {resolveLanguage, type Language} from '@/i18n/languages';
import {createTranslator, type Translate} from '@/i18n/translator';
import {renderDiagram} from './renderDiagram';
import {renderStoreLinks, type StoreUrls} from './renderStoreLinks';

interface PageUrls {
  pageUrl: string;
  appUrl: string;
  previewUrl?: string;
  storeUrls: StoreUrls;
}

interface OpenGraph {
  title: string;
  description: string;
  url?: string;
  image?: string;
}

function renderDocument(
  language: Language,
  openGraph: OpenGraph,
  mainHtml: string,
): string {
  const metaTags = Object.entries(openGraph).map(([name, content]) =>
    content
      ? `<meta property="og:${name}" content="${escapeHtml(content)}">`
      : '',
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(openGraph.title)}</title>
${metaTags.join('\n')}
<meta property="og:type" content="website">
<meta property="og:site_name" content="Caromline">
<meta name="twitter:card" content="${openGraph.image ? 'summary_large_image' : 'summary'}">
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/assets/page.css">
</head>
<body>
<header>Caromline</header>
<main>${mainHtml}</main>
</body>
</html>`;
}

function renderPositions(t: Translate, layout: PlayerLayout): string {
  return layout.balls
    .map(ball => {
      const name = t(`common.ball.${getBallColor(ball.id, layout.cueColor)}`);
      const label = ball.id === 'cue' ? t('share.cueBall', {ball: name}) : name;
      const position = describePosition(t, ball, layout.tableSize);
      return `<dt>${escapeHtml(label)}</dt><dd>${escapeHtml(position)}</dd>`;
    })
    .join('');
}

function describeContent(t: Translate, {layout, shot}: SharedContent) {
  const setup = describeSetup(t, layout);
  const [heading, description] = shot
    ? [getSharedShotTitle(t, shot), getInstructionText(t, layout, shot)]
    : [t('share.sharedLayout'), t('share.invitation')];
  return {heading, setup, title: `${heading} · ${setup}`, description};
}

/** The Open Graph tags are in the sender's language, because a crawler's is not the reader's. */
export function renderLayoutPage(
  language: Language,
  content: SharedContent,
  {pageUrl, appUrl, previewUrl, storeUrls}: PageUrls,
): string {
  const t = createTranslator(language);
  const {layout, shot} = content;
  const {heading, setup, title, description} = describeContent(t, content);
  const previewLanguage = resolveLanguage([content.language, language]);
  const preview =
    previewLanguage === language
      ? {title, description}
      : describeContent(createTranslator(previewLanguage), content);
  const subtitle = shot?.profile.isCalibrated
    ? `${setup} · ${t('share.senderTable')}`
    : setup;
  return renderDocument(
    language,
    {
      title: preview.title,
      description: preview.description,
      url: pageUrl,
      image: previewUrl,
    },
    `
<hgroup><h1>${escapeHtml(heading)}</h1><p>${escapeHtml(subtitle)}</p></hgroup>
<div role="img" aria-label="${escapeHtml(title)}">${renderDiagram(layout, shot && createDiagramShot(t, layout, shot))}</div>
<p class="card">${escapeHtml(description)}</p>
<a href="${escapeHtml(appUrl)}">${escapeHtml(t('share.openInApp'))}</a>
<small>${escapeHtml(t('share.appRequired'))}</small>
${renderStoreLinks(t, storeUrls)}
<dl class="card">${renderPositions(t, layout)}</dl>
${shot ? `<small>${escapeHtml(t('results.notice'))}</small>` : ''}`,
  );
}

export function renderErrorPage(
  language: Language,
  error: LinkError,
  storeUrls: StoreUrls,
): string {
  const t = createTranslator(language);
  const title = t('share.linkError.title');
  const description = t(`share.linkError.${error}`);
  return renderDocument(
    language,
    {title, description},
    `<h1>${escapeHtml(title)}</h1><p class="card">${escapeHtml(description)}</p>${renderStoreLinks(t, storeUrls)}`,
  );
}
