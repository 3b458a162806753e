/** The ids are fixed, so that a device meets the same account after the in-memory server restarts. */
export const testAccounts = [
    {
        userId: '3c0a11ce-0000-4000-8000-00000000000a',
        email: 'owner@example.com',
        displayName: 'Test account A',
        inviteCode: 'TESTAAAA'
    },
    {
        userId: '5e0b0b00-0000-4000-8000-00000000000b',
        email: 'peer@example.com',
        displayName: 'Test account B',
        inviteCode: 'TESTBBBB'
    }
] as const;
