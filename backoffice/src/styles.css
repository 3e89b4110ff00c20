@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    @apply scroll-py-28;
  }

  body {
    @apply bg-background text-sm text-foreground antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}

@layer components {
  .input {
    @apply block min-h-11 w-full min-w-0 rounded-lg border border-gray-300 bg-white px-3 py-2 text-base font-light placeholder:text-secondary focus-visible:-outline-offset-1 disabled:bg-background disabled:text-secondary aria-[invalid=true]:border-danger-solid aria-[invalid=true]:outline-danger-solid sm:text-sm;
  }

  .link {
    @apply inline-flex min-h-11 items-center gap-1.5 font-medium text-primary hover:underline;
  }

  .eyebrow {
    @apply text-[11px] font-semibold uppercase tracking-wider;
  }

  .wrap-anywhere {
    overflow-wrap: anywhere;
  }
}
