import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@porchling/functions/domain/profileSchema';
import { useForm } from 'react-hook-form';

const resolver = zodResolver(profileSchema);

/** Returns a form for the payload of `saveProfile`. */
export function useProfileForm(defaultValues) {
  return useForm({ resolver, defaultValues });
}
