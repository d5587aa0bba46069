const LABEL_LINK = /^plenum:\/\/equipment\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?$/;

/** Returns the equipment id in a label's link, or null if `text` is not such a link. */
export function parseLabelLink(text: string): string | null {
  return LABEL_LINK.exec(text.trim().toLowerCase())?.[1] ?? null;
}
