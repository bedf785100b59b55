import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useSession } from './hooks';

const NO_EDITS = {};

/**
 * What the user has changed in a form, kept while the session lasts so that closing the form loses nothing.
 * Returns `[edits, edit, discard]`; `edit` takes a patch or, after a wait, a function of the latest edits.
 */
export function useDraft(key) {
  const { drafts } = useSession();
  const edits = useStore(drafts, (all) => all[key] ?? NO_EDITS);
  const edit = (change) =>
    drafts.setState((all) => {
      const latest = all[key] ?? NO_EDITS;
      return { [key]: { ...latest, ...(typeof change === 'function' ? change(latest) : change) } };
    });

  // Dropped only once the form is gone, or it would go blank as it slides away.
  const isDiscarded = useRef(false);
  const isShown = useRef(false);
  const drop = useCallback(() => drafts.setState({ [key]: NO_EDITS }), [drafts, key]);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
      if (isDiscarded.current) drop();
    };
  }, [drop]);
  function discard() {
    if (isShown.current) isDiscarded.current = true;
    else drop();
  }

  return [edits, edit, discard];
}
