export const account = {
	ar: {
		signInTitle: 'أهلًا بك في سهرة',
		signInMessage: 'ادخل أو أنشئ حسابك برمز نرسله إليك، بلا كلمة مرور.',
		emailLabel: 'البريد الإلكتروني',
		emailInvalid: 'اكتب بريدًا إلكترونيًا صحيحًا.',
		sendCode: 'أرسل الرمز',
		codeTitle: 'اكتب الرمز',
		codeMessage: 'أرسلنا رمزًا من 6 أرقام إلى',
		codeLabel: 'رمز الدخول',
		codeInvalid: 'الرمز من 6 أرقام.',
		codeResent: 'أرسلنا رمزًا جديدًا',
		signIn: 'دخول',
		resendCode: 'أرسل رمزًا جديدًا',
		resendCodeIn: 'رمز جديد بعد {{seconds}} ث',
		changeEmail: 'غيّر البريد'
	},
	en: {
		signInTitle: 'Welcome to Sahra',
		signInMessage: 'Sign in or create your account with a code. No password needed.',
		emailLabel: 'E-mail address',
		emailInvalid: 'Enter a valid e-mail address.',
		sendCode: 'Send code',
		codeTitle: 'Enter your code',
		codeMessage: 'We sent a 6-digit code to',
		codeLabel: 'Sign-in code',
		codeInvalid: 'The code has 6 digits.',
		codeResent: 'We sent a new code',
		signIn: 'Sign in',
		resendCode: 'Send a new code',
		resendCodeIn: 'New code in {{seconds}}s',
		changeEmail: 'Change e-mail'
	}
}
