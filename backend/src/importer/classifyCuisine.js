const CUISINE_PATTERNS = Object.entries({
  latin_american: /latin|south american|peruvian|brazilian|argentin|colombian|chilean|venezuelan|bolivian|ecuador/,
  north_african: /north.african|moroccan|tunisian|algerian|egyptian|libyan/,
  west_african: /west.african|nigerian|ghanaian|senegalese|ivorian|gambian|liberian/,
  middle_eastern: /middle.eastern|lebanese|turkish|persian|iranian|israeli|syrian|palestinian|iraqi|jordanian/,
  central_european: /central.european|german|austrian|polish|hungarian|czech|slovak|swiss/,
  nordic: /nordic|scandinavian|swedish|danish|norwegian|finnish|icelandic/,
  caribbean: /caribbean|jamaican|cuban|puerto rican|trinidad|haitian|dominican/,
  mexican: /mexican|tex.mex/,
  italian: /italian|sicilian|tuscan/,
  french: /french/,
  spanish: /spanish/,
  greek: /greek/,
  indian: /indian/,
  chinese: /chinese|sichuan|cantonese/,
  japanese: /japanese/,
  korean: /korean/,
  thai: /\bthai/,
  vietnamese: /vietnamese/,
  british: /british|english|scottish|welsh/,
  american: /american|cajun|southern/,
});

/** Returns the id of the cuisine that text names, or null. */
export function classifyCuisine(text) {
  const lowerCaseText = text.toLowerCase();
  return CUISINE_PATTERNS.find(([, pattern]) => pattern.test(lowerCaseText))?.[0] ?? null;
}
