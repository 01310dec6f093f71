import { getIsoDate, MINUTE_MS, type IsoDate } from '@rigwright/domain';
import { useEffect, useState } from 'react';

import { useSession } from '../../context/SessionContext';

/** Returns the date in the company's time zone, and renders again after midnight. */
export function useToday(): IsoDate {
  const { timeZone } = useSession().company;
  const [today, setToday] = useState(() => getIsoDate(Date.now(), timeZone));

  useEffect(() => {
    const timer = setInterval(() => setToday(getIsoDate(Date.now(), timeZone)), MINUTE_MS);
    return () => clearInterval(timer);
  }, [timeZone]);
  return today;
}
