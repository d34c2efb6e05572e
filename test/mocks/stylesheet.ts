// Metro compiles the Tailwind stylesheet. Jest has no use for it.
export {};
