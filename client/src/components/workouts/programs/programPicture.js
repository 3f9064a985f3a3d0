const CUSTOM_PROGRAM_PICTURE = '📋';

export function getProgramPicture(program) {
  return program.picture ?? CUSTOM_PROGRAM_PICTURE;
}
