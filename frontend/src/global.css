@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's reset would otherwise win, with a grey that is too faint. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}
