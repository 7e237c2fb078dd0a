export const MONTHS = [
	'jan., january, januar, janvier, يناير, كانون الثاني',
	'feb., february, februar, février, فبراير, شباط',
	'mar., march, märz, mars, مارس, آذار',
	'apr., april, avril, أبريل, نيسان',
	'may, mai, مايو, أيار',
	'jun., june, juni, juin, يونيو, يونيه, حزيران',
	'jul., july, juli, juillet, يوليو, يوليه, تموز',
	'aug., august, août, أغسطس, آب',
	'sep., sept., september, septembre, سبتمبر, أيلول',
	'oct., october, oktober, octobre, أكتوبر, تشرين الأول',
	'nov., november, novembre, نوفمبر, تشرين الثاني',
	'dec., december, dezember, décembre, ديسمبر, كانون الأول',
];
