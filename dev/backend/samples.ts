import sharp from 'sharp';
import type {Promotions} from './memoryStore';

async function drawIcon(background: string, shapes: string): Promise<string> {
  const svg = `<svg width="96" height="96" viewBox="0 0 24 24"><path d="M0 0h24v24H0z" fill="${background}"/>${shapes}</svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

export async function createSamplePromotions(): Promise<Promotions> {
  return {
    games: [
      {
        name: 'Pocket Nine',
        url: 'https://example.com/pocket-nine',
        icon: await drawIcon(
          '#14713A',
          '<circle cx="12" cy="12" r="8" fill="#FACC1F"/><circle cx="12" cy="12" r="3.5" fill="#FFF"/>',
        ),
      },
      {
        name: 'Darts Checkout',
        url: 'https://example.com/darts-checkout',
        icon: await drawIcon(
          '#F1E6CF',
          '<circle cx="12" cy="12" r="7" fill="none" stroke="#15161B" stroke-width="3"/><circle cx="12" cy="12" r="2.5" fill="#C91D24"/>',
        ),
      },
      {name: 'Baduk Daily', url: 'https://example.com/baduk', icon: null},
    ],
    banner: {
      text: 'Blue Corner chalk: fewer miscues',
      url: 'https://example.com/chalk',
      icon: await drawIcon(
        '#0A2A50',
        '<rect x="5" y="5" width="14" height="14" rx="2" fill="#4C8FDB"/><circle cx="12" cy="12" r="4" fill="#1A62B0"/>',
      ),
    },
  };
}
