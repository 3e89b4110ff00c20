window.addEventListener('message', ({ data }: MessageEvent<string>) => {
  const styleProperties: Record<string, string | number> = JSON.parse(data);
  for (const [name, value] of Object.entries(styleProperties)) {
    document.documentElement.style.setProperty(`--${name}`, String(value));
  }
});
