import { ADDRESSES_FILE, type Addresses } from '@milestones/test/stand-ins/addresses';

export async function fetchAddresses(): Promise<Addresses> {
  return (await (await fetch(`/${ADDRESSES_FILE}`)).json()) as Addresses;
}
