"""Terms that reject what they refer to."""

NEGATION = (
    r"(?<!perche )non?|nn|ne|niente|senza|tranne|eccetto|fuorche|salvo|a parte|esclu[ds]\w+|evit\w+"
    r"|(?<!mi )(?<!ci )basta(?! (?:che|il|l|la|lo|una?) )"
    r"|(?:tutto|ovunque) meno|nemmeno|neanche|odio|stuf[oaie]|stanc(?:[oa]|hi)"
    r"|gia (?:stat|vist|fatt)[oaie]|(?:divers[oa]|fuori|lontan[oa]) da\w*"
    r"|(?:anno scorso|last year)(?: [a-z]+)? (?:stat[oaie]|andat[oaie]|went|were)"
    r"|(?<!why )not|nothing|nowhere|nor|neither|without|except|exclud\w+|avoid\w*"
    r"|skip|dont|don t|hate"
    r"|(?:any\w+|everywhere)(?: else| warm| hot| sunny| in(?: [a-z]+){1,3})? but|outside"
    r"|other than|rather than|instead of|apart from|already (?:been|done|seen)|(?:tired|sick) of"
)
NEGATION_SUFFIX = (
    r"(?:no|no grazie|no thanks|esclus[oaie]|excluded|is out|non (?:mi|ci) (?:interessa|piace|va)"
    r"|non (?:posso|possiamo))(?: proprio| piu| molto)?"
    r"(?= ,| $| ma | meglio | prefer| vogli| vorre)"
)
# Words that may stand between a negation and its object.
FILLER = (
    r"in|a|ad|al|all|alle|ai|il|l|la|le|lo|i|gli|di|del|dell|della|da|nel|sul|per|che|con|pero|un"
    r"|(?<!interessa )(?<!piace )(?:voglio|vogliamo|vorrei|vorremmo)"
    r"|una|andare|tornare|partire|mi|ci|interessa|piace|serve|sia"
    r"|piu|proprio|assolutamente|solit[oa]|isole|the|to|for|from|of|want|wanna|go|going|back|like"
    r"|need|fancy|interested|keen on|fly|during"
)
