/** The values of LOOK.md. */
export const TOKENS = /* CSS */ `
  :root {
    color-scheme: light dark;
    --cover: #0b3d2e; --on-cover: #fff; --on-cover-soft: #c9e2d3; --gilt: #d9b44a; --gilt-wash: #eedfa8;
    --page: #f3f8f1; --slip: #fff; --tint: #dfede0; --rule: #c3d6c8; --ink: #10201a; --ink-soft: #44574d;
    --action: #0f5a40; --on-action: #fff; --stamp: #5630a8;
    --caution: #6e4600; --caution-ground: #fcf0cf; --danger: #a31d1d; --danger-ground: #fce8e5;
    --serif: 'Noto Serif', ui-serif, Cambria, 'Noto Naskh Arabic', serif;
    --sans: system-ui, sans-serif;
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      --cover: #0a2a20; --on-cover: #f2f7f1; --on-cover-soft: #b5d1c0; --gilt: #c9a646; --gilt-wash: #4a3f1a;
      --page: #0e1512; --slip: #18221d; --tint: #1d3027; --rule: #2e3f36; --ink: #edf4ec; --ink-soft: #a9bbaf;
      --action: #8fddb2; --on-action: #062016; --stamp: #c4adff;
      --caution: #f3cf7a; --caution-ground: #332808; --danger: #ffa79e; --danger-ground: #3a1513;
    }
  }
`;
