const wheel = (x: number): string =>
  `<circle cx="${x}" cy="26.5" r="2.6" fill="#F4F4F4" stroke="#321B41" stroke-width="1.6"/>`;

const cotBars = [8, 12, 16, 20, 24].map((x) => `M${x} 11v13`).join('');

const drawer = (y: number, colour: string): string =>
  `<rect x="6.5" y="${y}" width="19" height="5.6" rx="1" fill="${colour}"/>
   <circle cx="16" cy="${y + 2.8}" r="1" fill="#FFF"/>`;

const welly = (x: number, y: number, colour: string): string =>
  `<g transform="translate(${x} ${y})">
     <path d="M0 1h9.5l-.5 12.5c0 2 2 2.8 4.5 3.5 2.5.7 3.5 2 3.5 4.5H.5z" fill="${colour}"/>
     <rect x="-.5" width="10.5" height="2.6" rx="1" fill="#00A6ED"/>
     <path d="M.3 21h17v1.4a1 1 0 0 1-1 1H7l-1-.9-.4.9H1.3a1 1 0 0 1-1-1z" fill="#0074BA"/>
   </g>`;

/** Things that have no emoji, drawn in the same flat style on the same 32-unit square. */
export const drawings: Record<string, string> = {
  pram: `
    <g fill="none" stroke="#635994" stroke-width="1.4" stroke-linecap="round">
      <path d="M10 26.5l9-7M21 26.5l-9-7M25.5 13l1.6-5.2c.3-.9 1-1.3 1.9-1.3h1"/>
    </g>
    <path d="M3.5 13A10.5 10.5 0 0 1 14 2.5h1.5V13z" fill="#0B8F80"/>
    <path d="M15.5 13L7 5.2a10.5 10.5 0 0 1 7-2.7h1.5z" fill="#5FD3C0"/>
    <path d="M3.5 13h23v1.5a7 7 0 0 1-7 7h-9a7 7 0 0 1-7-7z" fill="#14B39F"/>
    <rect x="2.8" y="12.2" width="24.4" height="2" rx="1" fill="#FCD53F"/>
    ${wheel(9.5)}${wheel(21.5)}`,
  cot: `
    <rect x="4" y="19.5" width="24" height="4" rx="1.5" fill="#FFF"/>
    <path d="M13 18.5h13a2 2 0 0 1 2 2v3H13z" fill="#83CBFF"/>
    <g fill="none" stroke-linecap="round">
      <path d="${cotBars}" stroke="#F3AD61" stroke-width="1.2"/>
      <path d="M3.5 11h25M3.5 24h25M3.5 8v20M28.5 8v20" stroke="#D3883E" stroke-width="2"/>
    </g>
    <g fill="#F3AD61"><circle cx="3.5" cy="6.5" r="1.7"/><circle cx="28.5" cy="6.5" r="1.7"/></g>`,
  'high-chair': `
    <g fill="none" stroke="#D3883E" stroke-width="1.8" stroke-linecap="round">
      <path d="M12 16L8 29.5M20 16l4 13.5M10 23.5h12"/>
    </g>
    <rect x="9.5" y="2" width="13" height="15.5" rx="4" fill="#F3AD61"/>
    <rect x="11.5" y="4" width="9" height="11.5" rx="2.5" fill="#FF6DC6"/>
    <rect x="15" y="12" width="2" height="5" fill="#D3883E"/>
    <rect x="6.5" y="10.5" width="19" height="2.6" rx="1.3" fill="#FFF"/>`,
  'car-seat': `
    <rect x="5" y="25" width="22" height="4.5" rx="2" fill="#321B41"/>
    <rect x="7.5" y="6" width="17" height="20" rx="5" fill="#635994"/>
    <rect x="10.5" y="9" width="11" height="15" rx="3" fill="#B4ACBC"/>
    <rect x="9" y="2" width="14" height="7.5" rx="3.5" fill="#00A6ED"/>
    <rect x="5.5" y="20.5" width="21" height="6" rx="3" fill="#00A6ED"/>
    <path d="M12.8 10l3.2 8 3.2-8M10 20l6-2 6 2M16 18v5" fill="none" stroke="#321B41" stroke-width="1.2"/>
    <circle cx="16" cy="18" r="1.7" fill="#F8312F"/>`,
  helmet: `
    <path d="M9 18l7 9.5 5-9.5" fill="none" stroke="#321B41" stroke-width="1.3" stroke-linejoin="round"/>
    <path d="M3 18C3 10 9 5.5 16 5.5S28 10 28.5 16l2 2z" fill="#00D26A"/>
    <rect x="2.5" y="17" width="28" height="2.6" rx="1.3" fill="#321B41"/>
    <path d="M8.5 13.5l2-3M15.5 12.5V9M22.5 13.5l-2-3" stroke="#FFF" stroke-width="2" stroke-linecap="round"/>
    <rect x="14.2" y="26" width="3.6" height="2.4" rx=".8" fill="#F8312F"/>`,
  drawers: `
    <path d="M7.5 26v3M24.5 26v3" stroke="#A56953" stroke-width="2" stroke-linecap="round"/>
    <rect x="5" y="5" width="22" height="22" rx="1.5" fill="#F3AD61"/>
    <rect x="3.8" y="3.5" width="24.4" height="2.2" rx="1.1" fill="#D3883E"/>
    ${drawer(6.8, '#FF8687')}${drawer(13.4, '#14B39F')}${drawer(20, '#5092FF')}`,
  sleepsuit: `
    <path fill="#83CBFF" d="M12.5 3h7l3 1.2 7 7.3-2.8 2.8-4.7-4.1 1 16.3c2.5.5 2.8 3.5 0 3.5h-4.3L16 20l-2.7 10H9c-2.8 0-2.5-3 0-3.5l1-16.3-4.7 4.1-2.8-2.8 7-7.3z"/>
    <path d="M12.5 3.4a3.6 3.6 0 0 0 7 0M3 11.6l2.3 2.3M29 11.6l-2.3 2.3" fill="none" stroke="#0074BA" stroke-width="1.3" stroke-linecap="round"/>
    <path d="M16 9v9" stroke="#FFF" stroke-width="1.3" stroke-linecap="round" stroke-dasharray="0 2.8"/>`,
  wellies: welly(12.5, 3, '#F9B21E') + welly(3.5, 6, '#FCD53F'),
};
