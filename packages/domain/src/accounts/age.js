const ADULT_AGE_YEARS = 18;

export const MIN_BIRTH_DATE = '1900-01-01';

/** Both dates are `YYYY-MM-DD`. Someone born on 29 February turns 18 on 1 March. */
export function isMinor(birthDate, today) {
  const adultYear = Number(birthDate.slice(0, 4)) + ADULT_AGE_YEARS;
  return today < `${adultYear}${birthDate.slice(4)}`;
}

export function isValidBirthDate(birthDate, today) {
  return birthDate >= MIN_BIRTH_DATE && birthDate <= today;
}
