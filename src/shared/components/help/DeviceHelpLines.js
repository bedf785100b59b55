import { chooseCountry, usePreferences } from '../../preferences';
import { CountryField } from './CountryField';
import { HelpLines } from './HelpLines';

/** Help lines that need no profile: the device's region, with a picker. */
export function DeviceHelpLines() {
  const country = usePreferences((preferences) => preferences.country);
  return (
    <>
      <HelpLines country={country} />
      <CountryField value={country} onChange={chooseCountry} />
    </>
  );
}
