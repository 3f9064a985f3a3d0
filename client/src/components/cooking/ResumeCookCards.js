import { useCookSessions } from '../../hooks/useCookSessions';
import { ResumeCookCard } from './ResumeCookCard';

/** Today's card for each cook in progress. */
export function ResumeCookCards() {
  return useCookSessions().map((session) => <ResumeCookCard key={session.recipeId} session={session} />);
}
