import type {ReactNode} from 'react';

export function BannerLayout({children}: {children: ReactNode}) {
  return children;
}
