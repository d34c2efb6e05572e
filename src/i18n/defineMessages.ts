type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

interface LocalizedMessages<Messages> {
  en: Messages;
  zh: NoInfer<Translation<Messages>>;
}

/** Declares one feature's text. A key that one language lacks fails the type check. */
export function defineMessages<const Messages>(
  messages: LocalizedMessages<Messages>,
): LocalizedMessages<Messages> {
  return messages;
}
