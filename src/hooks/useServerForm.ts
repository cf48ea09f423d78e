import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Server } from '../services/backend/types';
import { serverForm } from '../settings/serverForm';
import { currentServer } from '../store/backend';
import { useAppDispatch } from '../store/hooks';
import { useServices } from './useServices';

/** The server's address and token. The saved token stays in the form only beside the address that it was given for. */
export function useServerForm() {
  const dispatch = useAppDispatch();
  const schema = serverForm(useServices().build);
  const [saved] = useState(() => dispatch(currentServer()));
  const form = useForm<Server>({
    resolver: zodResolver(schema),
    defaultValues: saved,
  });
  const { control, getValues, setValue } = form;
  const typed = useWatch({ control, name: 'address' });
  const isElsewhere =
    schema.shape.address.safeParse(typed).data !== saved.address;
  useEffect(() => {
    if (['', saved.token].includes(getValues('token'))) {
      setValue('token', isElsewhere ? '' : saved.token);
    }
  }, [isElsewhere, saved, getValues, setValue]);
  return form;
}
