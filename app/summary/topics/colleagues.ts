const NAME_WORD = String.raw`[A-ZÀ-Ž][A-Za-zÀ-ž'’-]*`;
/** "Bath", "Newcastle upon Tyne North", "Caithness, Sutherland and Easter Ross" */
const SEAT = String.raw`(?:the )?${NAME_WORD}(?:(?:,| and| an| of| under| upon)? +(?:the )?${NAME_WORD})*`;
const SEAT_AND_NAME = String.raw`for +${SEAT}(?: *\([^()\n]*\))?`;

/** "Member for Bath", and "Members for Bath (Jane Smith), for Wells (Ann Lee) and for Frome". */
const COLLEAGUE_REFERENCE = new RegExp(
  String.raw`M(?:embers?|Ps?) +${SEAT_AND_NAME}(?:,? (?:and )?(?:for )?${SEAT} *\([^()\n]*\)|,? (?:and )?${SEAT_AND_NAME})*`,
  'g',
);

/** Members address each other by seat, and Hansard adds the name. Returns each such reference. */
export function findColleagueReferences(text: string): string[] {
  return text.match(COLLEAGUE_REFERENCE) ?? [];
}
