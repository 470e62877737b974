export { LanguageChips } from './LanguageChips';
export { PhoneRow } from './PhoneRow';
export { ProfileCard } from './ProfileCard';
export { SignOutButton } from './SignOutButton';
