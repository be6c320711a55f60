/** Three homes, coloured by the CSS variables of the page. */
export const STREET_ILLUSTRATION = `
<svg viewBox="0 0 360 140" aria-hidden="true">
  <path fill="var(--surface)" d="M52 140V54h-4l9-16h58l9 16h-4v86zM240 140V88h-7l43-34 43 34h-7v52z"/>
  <path fill="var(--primaryContainer)" d="M63 64h16v20H63zm30 0h16v20H93zM63 96h16v20H63zm30 0h16v20H93z
    M252 98h16v20h-16zm32 0h16v20h-16z"/>
  <path fill="var(--primary)" d="M134 140V68h-10l56-46 24 20V28h12v24l20 16h-10v72z"/>
  <path fill="var(--onPrimary)" d="M168 140v-30a12 12 0 0 1 24 0v30zM145 80h16v20h-16zm54 0h16v20h-16z
    M180 47a9 9 0 1 0 .1 0z"/>
  <path fill="var(--primary)" opacity=".45" d="M26 140v-16a15 19 0 1 1 4 0v16zm306 0v-14a12 15 0 1 1 4 0v14z"/>
  <path fill="var(--star)" d="m256 15 4 8.5 9.3 1.2-6.8 6.4 1.7 9.2-8.2-4.5-8.2 4.5 1.7-9.2-6.8-6.4 9.3-1.2z"/>
</svg>`;
