import { getClipFileName, GUIDES } from './clips';

const distinctTexts = new Set(GUIDES.flatMap(guide => guide.cues.map(cue => cue.text)));
for (const text of distinctTexts) {
  console.log(`${getClipFileName(text)}\t${text}`);
}
