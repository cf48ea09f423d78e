const minute = n => new Date(Date.UTC(2027, 2, 1, 12, n)).toISOString();

export const conversation = (more = {}) => ({
  id: 'chat',
  title: 'Ser or estar',
  createdAt: minute(0),
  updatedAt: minute(0),
  ...more,
});

export const message = (n, more = {}) => ({
  id: `message-${n}`,
  conversationId: 'chat',
  role: n % 2 ? 'assistant' : 'user',
  text: `message ${n}`,
  status: 'sent',
  createdAt: minute(n),
  ...more,
});
