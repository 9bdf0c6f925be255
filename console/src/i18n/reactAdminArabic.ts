import type { TranslationMessages } from 'react-admin'

/** The plural forms in Polyglot's order: zero, one, two, few, many, other. They follow a noun or a preposition. */
const RECORD_COUNT_FORMS = [
	'%{smart_count} سجل',
	'سجل واحد',
	'سجلّين',
	'%{smart_count} سجلات',
	'%{smart_count} سجلًا',
	'%{smart_count} سجل'
]

const createCountMessage = (prefix: string, suffix = ''): string =>
	RECORD_COUNT_FORMS.map(form => `${prefix} ${form}${suffix}`).join(' |||| ')

export const REACT_ADMIN_ARABIC: TranslationMessages = {
	ra: {
		action: {
			add_filter: 'أضف تصفية',
			add: 'أضف',
			back: 'رجوع',
			bulk_actions: createCountMessage('تم تحديد'),
			cancel: 'إلغاء',
			clear_array_input: 'أفرغ القائمة',
			clear_input_value: 'امسح',
			clone: 'انسخ',
			confirm: 'تأكيد',
			create: 'أضف',
			create_item: 'أضف %{item}',
			delete: 'احذف',
			edit: 'عدّل',
			export: 'صدّر',
			list: 'القائمة',
			refresh: 'حدّث',
			remove_filter: 'أزل هذه التصفية',
			remove_all_filters: 'أزل كل التصفيات',
			remove: 'أزل',
			reset: 'أعد الضبط',
			save: 'احفظ',
			search: 'بحث',
			search_columns: 'ابحث في الأعمدة',
			select_all: 'حدّد الكل',
			select_all_button: 'حدّد الكل',
			select_row: 'حدّد هذا الصف',
			show: 'اعرض',
			sort: 'رتّب',
			undo: 'تراجع',
			unselect: 'ألغِ التحديد',
			expand: 'وسّع',
			close: 'أغلق',
			open_menu: 'افتح القائمة',
			close_menu: 'أغلق القائمة',
			update: 'حدّث',
			move_up: 'انقل إلى أعلى',
			move_down: 'انقل إلى أسفل',
			open: 'افتح',
			toggle_theme: 'بدّل بين الفاتح والداكن',
			select_columns: 'الأعمدة',
			update_application: 'أعد تحميل الصفحة'
		},
		boolean: { true: 'نعم', false: 'لا', null: ' ' },
		page: {
			create: 'إضافة %{name}',
			dashboard: 'الرئيسية',
			edit: '%{name} %{recordRepresentation}',
			error: 'حدث خطأ',
			list: '%{name}',
			loading: 'جارٍ التحميل',
			not_found: 'الصفحة غير موجودة',
			show: '%{name} %{recordRepresentation}',
			empty: 'لا شيء في %{name} بعد.',
			invite: 'هل تبدأ بالإضافة؟',
			access_denied: 'غير مسموح',
			authentication_error: 'تعذّر التحقق من الحساب'
		},
		input: {
			file: {
				upload_several: 'أفلت الملفات هنا، أو اضغط لاختيارها.',
				upload_single: 'أفلت الملف هنا، أو اضغط لاختياره.'
			},
			image: {
				upload_several: 'أفلت الصور هنا، أو اضغط لاختيارها.',
				upload_single: 'أفلت الصورة هنا، أو اضغط لاختيارها.'
			},
			references: {
				all_missing: 'لم نجد السجلات المرتبطة.',
				many_missing: 'بعض السجلات المرتبطة لم يعد متاحًا.',
				single_missing: 'السجل المرتبط لم يعد متاحًا.'
			},
			password: { toggle_visible: 'أخفِ كلمة المرور', toggle_hidden: 'أظهر كلمة المرور' }
		},
		message: {
			about: 'نبذة',
			access_denied: 'ليست لديك صلاحية فتح هذه الصفحة',
			are_you_sure: 'هل أنت متأكد؟',
			authentication_error: 'تعذّر التحقق من حسابك بسبب خطأ في الخادم.',
			auth_error: 'تعذّر التحقق من جلستك.',
			bulk_delete_content: createCountMessage('هل تريد حذف', '؟'),
			bulk_delete_title: createCountMessage('حذف'),
			bulk_update_content: createCountMessage('هل تريد تعديل', '؟'),
			bulk_update_title: createCountMessage('تعديل'),
			clear_array_input: 'هل تريد إفراغ القائمة كلها؟',
			delete_content: 'هل تريد حذف هذا السجل؟',
			delete_title: 'حذف %{name} %{recordRepresentation}',
			details: 'التفاصيل',
			error: 'حدث خطأ في الصفحة ولم يكتمل طلبك.',
			invalid_form: 'راجع الحقول المحدّدة',
			loading: 'لحظة من فضلك',
			no: 'لا',
			not_found: 'العنوان غير صحيح، أو أن الرابط قديم.',
			select_all_limit_reached: 'السجلات أكثر من أن تُحدَّد كلها، فحدّدنا أول %{max} منها.',
			unsaved_changes: 'لديك تعديلات لم تُحفظ. هل تغادر دون حفظها؟',
			yes: 'نعم',
			placeholder_data_warning: 'تعذّر تحديث البيانات بسبب الاتصال.'
		},
		navigation: {
			clear_filters: 'امسح التصفية',
			no_filtered_results: 'لا نتائج بهذه التصفية.',
			no_results: 'لا نتائج',
			no_more_results: 'الصفحة %{page} غير موجودة. جرّب الصفحة السابقة.',
			page_out_of_boundaries: 'الصفحة %{page} غير موجودة',
			page_out_from_end: 'هذه آخر صفحة',
			page_out_from_begin: 'هذه أول صفحة',
			page_range_info: '%{offsetBegin} إلى %{offsetEnd} من %{total}',
			partial_page_range_info: '%{offsetBegin} إلى %{offsetEnd} من أكثر من %{offsetEnd}',
			current_page: 'الصفحة %{page}',
			page: 'إلى الصفحة %{page}',
			first: 'الصفحة الأولى',
			last: 'الصفحة الأخيرة',
			next: 'الصفحة التالية',
			previous: 'الصفحة السابقة',
			page_rows_per_page: 'صفوف الصفحة:',
			skip_nav: 'انتقل إلى المحتوى'
		},
		sort: { sort_by: 'رتّب حسب %{field_lower_first} %{order}', ASC: 'تصاعديًا', DESC: 'تنازليًا' },
		auth: {
			auth_check_error: 'سجّل الدخول للمتابعة',
			user_menu: 'الحساب',
			username: 'اسم المستخدم',
			password: 'كلمة المرور',
			email: 'البريد الإلكتروني',
			sign_in: 'ادخل',
			sign_in_error: 'تعذّر تسجيل الدخول. حاول مرة أخرى',
			logout: 'سجّل الخروج'
		},
		notification: {
			updated: 'حُفظت التعديلات',
			created: 'تمت الإضافة',
			deleted: 'تم الحذف',
			bad_item: 'سجل غير صالح',
			item_doesnt_exist: 'هذا السجل غير موجود',
			http_error: 'تعذّر الوصول إلى الخادم. تحقّق من اتصالك وحاول مرة أخرى.',
			data_provider_error: 'تعذّرت قراءة البيانات. التفاصيل في سجل المتصفح.',
			i18n_error: 'تعذّر تحميل الترجمة',
			canceled: 'أُلغي الإجراء',
			logged_out: 'انتهت جلستك. سجّل الدخول من جديد.',
			not_authorized: 'ليست لديك صلاحية لهذا القسم.',
			application_update_available: 'يتوفر إصدار جديد.',
			offline: 'لا اتصال بالإنترنت، فتعذّر جلب البيانات.'
		},
		validation: {
			required: 'مطلوب',
			minLength: 'أقل عدد للحروف %{min}',
			maxLength: 'أقصى عدد للحروف %{max}',
			minValue: 'أقل قيمة %{min}',
			maxValue: 'أقصى قيمة %{max}',
			number: 'اكتب رقمًا',
			email: 'اكتب بريدًا إلكترونيًا صحيحًا',
			oneOf: 'اختر من: %{options}',
			regex: 'يجب أن يطابق الصيغة: %{pattern}',
			unique: 'هذه القيمة مستخدمة'
		},
		saved_queries: {
			label: 'عمليات البحث المحفوظة',
			query_name: 'اسم البحث',
			new_label: 'احفظ هذا البحث…',
			new_dialog_title: 'احفظ البحث باسم',
			remove_label: 'أزل البحث المحفوظ',
			remove_label_with_name: 'أزل البحث «%{name}»',
			remove_dialog_title: 'إزالة البحث المحفوظ؟',
			remove_message: 'هل تريد إزالته من عمليات البحث المحفوظة؟',
			help: 'صفِّ القائمة ثم احفظ البحث لتعود إليه'
		},
		guesser: { empty: { title: 'لا بيانات لعرضها', message: 'تحقّق من مصدر البيانات' } },
		configurable: {
			customize: 'خصّص',
			configureMode: 'خصّص هذه الصفحة',
			inspector: {
				title: 'التخصيص',
				content: 'مرّر المؤشر على أي جزء لتخصيصه',
				reset: 'أعد الضبط',
				hideAll: 'أخفِ الكل',
				showAll: 'أظهر الكل'
			},
			Datagrid: { title: 'الجدول', unlabeled: 'عمود بلا اسم رقم %{column}' },
			SimpleForm: { title: 'النموذج', unlabeled: 'حقل بلا اسم رقم %{input}' },
			SimpleList: {
				title: 'القائمة',
				primaryText: 'النص الأول',
				secondaryText: 'النص الثاني',
				tertiaryText: 'النص الثالث'
			}
		}
	}
}
