import { expect, test } from 'bun:test';

import { guessIcon, hintedTopic } from '../topics';

test.each([
	['Groceries', 'cart-outline'],
	['المقاضي', 'cart-outline'],
	['Car loan', 'card-outline'],
	['قسط السيارة', 'card-outline'],
	['Car insurance', 'shield-checkmark-outline'],
	['Dog food', 'paw-outline'],
	['Gifts for mum', 'gift-outline'],
	['Electricity bill', 'flash-outline'],
	['فاتورة الجوال', 'phone-portrait-outline'],
	['راتب العاملة', 'sparkles-outline'],
	['Netflix', 'repeat-outline'],
	['Apartment rent', 'key-outline'],
	['Whatever', 'wallet-outline'],
	['', 'wallet-outline'],
])('%j gets the icon %s', (name, icon) => expect(guessIcon(name)).toBe(icon));

test.each([
	['HYPER PANDA 12', 'groceries'],
	['tamwinat alsafa', 'groceries'],
	['محطة الوادي', 'fuel'],
	['محطة قطار الحرمين', 'transport'],
	['مغسلة سيارات اللمعة', 'car'],
	['PAYPAL *STEAMGAME', 'entertainment'],
	['AL DAWAA 77', 'health'],
	['HOSPITAL CAFE', null],
	['NATIONAL', null],
	['MAJED ALOTHAIM', null],
	['constructor', null],
])('%s has the topic %s', (merchant, topic) => expect(hintedTopic(merchant)).toBe(topic));
