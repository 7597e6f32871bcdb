from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column, validates

from tickwell.core import limits
from tickwell.core.text_folding import fold_text


class FoldedName:
    """Makes searching and sorting by name independent of the database's collation."""

    folded_name: Mapped[str] = mapped_column(Text(collation="C"), server_default="")

    @validates("name", "display_name")
    def update_folded_name(self, attribute_name: str, name: str) -> str:
        # Folding can lengthen a name, which must still fit into a page's cursor.
        self.folded_name = fold_text(name)[: limits.MAX_NAME_LENGTH]
        return name
