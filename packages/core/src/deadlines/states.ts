/** Rule 61(1)(ii): quarterly GSTR-3B is due on the 22nd in these States and Union territories. */
export const GROUP_1_STATES = [
  'Andaman and Nicobar Islands',
  'Andhra Pradesh',
  'Chhattisgarh',
  'Dadra and Nagar Haveli and Daman and Diu',
  'Goa',
  'Gujarat',
  'Karnataka',
  'Kerala',
  'Lakshadweep',
  'Madhya Pradesh',
  'Maharashtra',
  'Puducherry',
  'Tamil Nadu',
  'Telangana',
] as const

/** Rule 61(1)(ii): it is due on the 24th in these. */
export const GROUP_2_STATES = [
  'Arunachal Pradesh',
  'Assam',
  'Bihar',
  'Chandigarh',
  'Delhi',
  'Haryana',
  'Himachal Pradesh',
  'Jammu and Kashmir',
  'Jharkhand',
  'Ladakh',
  'Manipur',
  'Meghalaya',
  'Mizoram',
  'Nagaland',
  'Odisha',
  'Punjab',
  'Rajasthan',
  'Sikkim',
  'Tripura',
  'Uttar Pradesh',
  'Uttarakhand',
  'West Bengal',
] as const

export const STATES = [...GROUP_1_STATES, ...GROUP_2_STATES].sort()
export type State = (typeof STATES)[number]
